@font-face {
  font-family: 'IBM Plex Sans Arabic';
  src: url('regular.ttf');
}
@font-face {
  font-family: 'IBM Plex Sans Arabic';
  font-weight: 700;
  src: url('bold.ttf');
}

:root {
  --page: #00182a;
  --card: #1e2a3b;
  --panel: #293545;
  --hairline: #22364e;
  --outline: #4975a9;
  --secondary: #a0aec0;
  --accent: #42a5f5;
  --gold: #ffd700;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  max-width: 1040px;
  margin: auto;
  padding: 16px;
  background: var(--page);
  color: #fff;
  font:
    14px/1.5 'IBM Plex Sans Arabic',
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 18px;
}
a {
  color: var(--accent);
}
small,
label {
  display: block;
  color: var(--secondary);
  font-size: 12px;
}

/* Layout */
header {
  flex-wrap: wrap;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--hairline);
}
header .grow {
  flex-basis: 240px;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 16px 0;
}
nav a {
  padding: 12px 16px;
  border-radius: 24px;
  background: var(--card);
  color: var(--secondary);
  text-decoration: none;
}
.stack {
  display: grid;
  align-content: start;
  gap: 10px;
}
.row,
.inline {
  display: flex;
  align-items: center;
  gap: 12px;
}
.inline {
  align-items: end;
}
.grow,
.inline label {
  flex: 1;
}
.columns {
  display: grid;
  align-items: start;
  gap: 16px;
}
@media (min-width: 800px) {
  .columns {
    grid-template-columns: 1fr 340px;
  }
  .sidebar {
    position: sticky;
    top: 16px;
    max-height: calc(100vh - 32px);
    overflow-y: auto;
  }
}

/* Controls */
input,
select,
textarea,
button {
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--panel);
  color: #fff;
  font: inherit;
  font-size: 14px;
}
label > * {
  display: block;
  width: 100%;
  margin-top: 4px;
  resize: vertical;
}
button {
  flex: none;
  padding-inline: 20px;
  border: 0;
  cursor: pointer;
}
button,
nav a[aria-current='true'] {
  background: var(--accent);
  color: var(--page);
  font-weight: 700;
}
button:hover,
a:hover {
  filter: brightness(1.15);
}
.quantity {
  width: 88px;
  text-align: center;
}

/* Content */
.card {
  padding: 12px 16px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  text-decoration: none;
}
.panel,
.bubble,
.message {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--panel);
}
.empty,
.more {
  padding: 24px;
  text-align: center;
}
.empty,
dt {
  color: var(--secondary);
}
dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  align-items: baseline;
  gap: 8px 24px;
}
.thumbnail {
  width: 60px;
  height: 60px;
  border-radius: 8px;
}
.price {
  color: var(--accent);
  font-weight: 700;
}
.total,
.stars {
  color: var(--gold);
  font-size: 20px;
  font-weight: 700;
}
.user-text {
  white-space: pre-wrap;
}
.bubble {
  display: grid;
  justify-self: start;
  gap: 4px;
  max-width: 80%;
  border-radius: 20px 20px 20px 4px;
}
.bubble.agent {
  justify-self: end;
  border-radius: 20px 20px 4px;
  background: #233c57;
}
.message {
  border-inline-start: 4px solid #58b75c;
}
.message[role='alert'] {
  border-color: #ff7575;
}

/* Status colors */
.badge {
  flex: none;
  min-width: 80px;
  padding: 2px 8px;
  border-radius: 6px;
  background: #323e4f;
  color: var(--secondary);
  font-size: 12px;
  font-weight: 700;
  text-align: center;
}
.new,
.requested,
.awaiting_seller {
  background: #403d38;
  color: #ffa726;
}
.accepted,
.processing,
.open,
.secondary {
  background: #233c57;
  color: #4caaf6;
}
.preparing {
  background: #2e3157;
  color: #ab89f8;
}
.shipped {
  background: #1a4052;
  color: #00bcd4;
}
.delivered,
.paid,
.resolved {
  background: #253e3e;
  color: #58b75c;
}
.rejected,
.out_of_stock,
.danger {
  background: #403442;
  color: #ff7575;
}

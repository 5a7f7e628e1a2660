export const sync = {
  sync: {
    title: 'Waiting to sync',
    offline: 'Offline',
    offlineSince: 'Offline – last updated {{time}}',
    firstSync: 'Loading your products: {{loaded}} of {{total}}',
    editCount_one: '{{count}} edit',
    editCount_other: '{{count}} edits',
    failedCount_one: '{{count}} edit needs your attention',
    failedCount_other: '{{count}} edits need your attention',
    state: { queued: 'Queued', failed: 'Needs attention' },
    savedLocally: 'Saved on this device. It will sync automatically.',
    parked: 'Saved on this device. It will sync once this product’s refused edit is fixed.',
    kind: {
      createProduct: 'New product',
      updateProduct: 'Product edit',
      deleteProduct: 'Product deletion',
      setStockLine: 'Stock count',
    },
    explanation: 'These edits are safe on this device, and are sent in order when there is a connection.',
    blocked: 'Waiting for an earlier edit of this product.',
    syncNow: 'Sync now',
    fix: 'Fix',
    discard: 'Discard',
    discardTitle: 'Discard this edit?',
    discardMessage: 'It will be removed from this device and not sent.',
    discardProductMessage:
      'The new product will be removed from this device, with its photos and later edits.',
    discardSentMessage:
      'It was sent but not confirmed, so it may already be saved. Check the product after the next sync before you enter it again.',
    emptyTitle: 'Everything is synced',
    emptyMessage: 'Edits that you make offline wait here until you are back online.',
  },
  conflict: {
    quantityTitle: 'The quantity has changed',
    fieldTitle: 'Changed elsewhere too',
    quantity:
      'In {{warehouse}} you changed {{expected}} to {{requested}}, but meanwhile it became {{current}}. Which is right?',
    lowStockThreshold:
      'In {{warehouse}} you set the alert level to {{requested}}, but meanwhile it became {{current}}. Which is right?',
    field: '“{{field}}” was changed elsewhere while you were editing. Which do you want?',
    keepCurrent: 'Keep the current value',
    applyDifference: 'Apply my difference ({{difference}})',
    useMine: 'Use mine',
    gone: 'The values no longer clash, so your edit can be sent again.',
    later: 'Decide later',
  },
};

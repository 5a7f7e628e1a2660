// Hermes has no Intl.PluralRules, without which i18next picks wrong Arabic plurals.
import 'intl-pluralrules';

// Hermes lacks Intl.PluralRules, so tests must pass with the app's polyfill.
delete Intl.PluralRules;

// Tests get only the Intl APIs that Hermes has, so that code that needs another one fails here too.
const HERMES_INTL_APIS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

Object.getOwnPropertyNames(Intl)
  .filter((name) => !HERMES_INTL_APIS.includes(name))
  .forEach((name) => delete Intl[name]);

export const paywall = {
  overline: 'Palascope Pro',
  title: 'Analysen ohne\u00A0Limit',
  quotaExhausted: '{{limit}} Gratis-Analysen sind aufgebraucht.',
  quotaRemaining_one: 'Du hast noch {{count}} Analyse gratis.',
  quotaRemaining_other: 'Du hast noch {{count}} Analysen gratis.',
  benefit: {
    strokes: 'Alle sieben Schläge, jederzeit',
    fix: 'Ein klarer Tipp zu jedem Clip',
    trend: 'Dein Fortschritt immer im Blick',
  },
  planGroup: 'Abo',
  yearly: {
    name: 'Jahresabo',
    billing: 'Jährlich zahlen',
    period: 'pro Jahr',
  },
  monthly: {
    name: 'Monatsabo',
    billing: 'Monatlich zahlen',
    period: 'pro Monat',
  },
  trial: {
    day_one: '{{count}} Tag gratis testen',
    day_other: '{{count}} Tage gratis testen',
    month_one: '{{count}} Monat gratis testen',
    month_other: '{{count}} Monate gratis testen',
  },
  trialTerms: {
    day_one: '{{count}} Tag gratis, danach {{price}} {{period}}.',
    day_other: '{{count}} Tage gratis, danach {{price}} {{period}}.',
    month_one: '{{count}} Monat gratis, danach {{price}} {{period}}.',
    month_other: '{{count}} Monate gratis, danach {{price}} {{period}}.',
  },
  priceTerms: '{{price}} {{period}}, ab heute.',
  renewalTerms:
    'Verlängert sich automatisch. Bis 24 Stunden vorher in deinem Store-Konto kündbar.',
  priceUnavailable: 'Preis nur online sichtbar',
  loadingPrices: 'Preise werden geladen …',
  startTrial: 'Gratis testen und abonnieren',
  subscribe: 'Abonnieren',
  restore: 'Wiederherstellen',
  terms: 'AGB',
  privacy: 'Datenschutz',
  notice: {
    offline: {
      title: 'Zum Kaufen oder Wiederherstellen online gehen',
      detail: 'Du bist gerade offline.',
    },
    unreachable: {
      title: 'Zum Kaufen oder Wiederherstellen online gehen',
      detail: 'Der Store ist nicht erreichbar.',
    },
    pending: {
      title: 'Bestätigung steht aus',
      detail: 'Pro startet, sobald der Store die Zahlung bestätigt.',
    },
    cancelled: {
      title: 'Kauf abgebrochen',
      detail: 'Dir wurde nichts berechnet.',
    },
    refused: {
      title: 'Kauf vom Store abgelehnt',
      detail: 'Prüfe deine Zahlungsmethode.',
    },
    nothingToRestore: {
      title: 'Nichts wiederherzustellen',
      detail: 'Kein aktiver Kauf im Store-Konto.',
    },
    restoreCancelled: {
      title: 'Wiederherstellen abgebrochen',
      detail: 'Es wurde nichts geändert.',
    },
    restoreRefused: {
      title: 'Wiederherstellen fehlgeschlagen',
      detail: 'Prüfe, ob du im Store angemeldet bist.',
    },
  },
  proActive: 'Palascope Pro ist aktiv. Analysiere, so oft du willst.',
  legacyActive: 'Du hast Palascope früher gekauft und hast vollen Zugriff.',
  badge: {
    pro: 'Pro',
    freeLeft: '{{remaining}}× gratis',
    hint: 'Zeigt die Pro-Abos',
  },
};

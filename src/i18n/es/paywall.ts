export const paywall = {
  overline: 'Palascope Pro',
  title: 'Análisis ilimitados',
  quotaExhausted: 'Ya has usado tus {{limit}}\u00A0análisis gratis.',
  quotaRemaining_one: 'Te queda {{count}} análisis gratis.',
  quotaRemaining_other: 'Te quedan {{count}} análisis gratis.',
  benefit: {
    strokes: 'Los siete golpes, cuando quieras',
    fix: 'Una corrección clara por vídeo',
    trend: 'Tu evolución, siempre a la vista',
  },
  planGroup: 'Plan',
  yearly: {
    name: 'Anual',
    billing: 'Pago anual',
    period: 'al año',
  },
  monthly: {
    name: 'Mensual',
    billing: 'Pago mensual',
    period: 'al mes',
  },
  trial: {
    day_one: '{{count}} día gratis',
    day_other: '{{count}} días gratis',
    month_one: '{{count}} mes gratis',
    month_other: '{{count}} meses gratis',
  },
  trialTerms: {
    day_one: '{{count}} día gratis; después, {{price}} {{period}}.',
    day_other: '{{count}} días gratis; después, {{price}} {{period}}.',
    month_one: '{{count}} mes gratis; después, {{price}} {{period}}.',
    month_other: '{{count}} meses gratis; después, {{price}} {{period}}.',
  },
  priceTerms: '{{price}} {{period}}, desde hoy.',
  renewalTerms:
    'Se renueva automáticamente. Cancela en tu cuenta de la tienda al menos 24 horas antes.',
  priceUnavailable: 'Precio visible con conexión',
  loadingPrices: 'Cargando precios…',
  startTrial: 'Empezar prueba gratis',
  subscribe: 'Suscribirme',
  restore: 'Restaurar',
  terms: 'Condiciones',
  privacy: 'Privacidad',
  notice: {
    offline: {
      title: 'Conéctate para comprar o restaurar',
      detail: 'Ahora mismo no tienes conexión.',
    },
    unreachable: {
      title: 'Conéctate para comprar o restaurar',
      detail: 'La tienda no responde.',
    },
    pending: {
      title: 'Pendiente de aprobación',
      detail: 'Pro se activará en cuanto la tienda confirme el pago.',
    },
    cancelled: {
      title: 'Compra cancelada',
      detail: 'No se te ha cobrado nada.',
    },
    refused: {
      title: 'La tienda ha rechazado la compra',
      detail: 'Revisa tu método de pago.',
    },
    nothingToRestore: {
      title: 'No hay nada que restaurar',
      detail: 'No hay compras activas en la tienda.',
    },
    restoreCancelled: {
      title: 'Restauración cancelada',
      detail: 'No ha cambiado nada.',
    },
    restoreRefused: {
      title: 'No hemos podido restaurar',
      detail: 'Comprueba que has iniciado sesión en la tienda.',
    },
  },
  proActive: 'Palascope Pro está activo. Analiza cuanto quieras.',
  legacyActive: 'Ya compraste Palascope, así que tienes acceso completo.',
  badge: {
    pro: 'Pro',
    freeLeft: '{{remaining}} gratis',
    hint: 'Muestra los planes Pro',
  },
};

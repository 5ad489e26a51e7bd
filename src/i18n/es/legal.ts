export const legal = {
  terms: {title: 'Condiciones de uso'},
  privacy: {title: 'Política de privacidad'},
  section: {
    scope: {
      heading: 'Qué hace Palascope',
      body: 'Palascope estima la técnica de un golpe de pádel a partir de un vídeo. La nota es una ayuda de entrenamiento para tu uso personal. No es un consejo médico ni sustituye a un entrenador.',
    },
    plans: {
      heading: 'Gratis y Pro',
      body: 'Puedes analizar gratis {{limit}} golpes tuyos, y los vídeos de referencia siempre que quieras. Palascope Pro elimina el límite. Si compraste la app antes de que fuera gratuita, conservas el acceso completo.',
    },
    renewal: {
      heading: 'Pago y renovación',
      body: 'Pro es una suscripción anual o mensual que se cobra en tu cuenta de la tienda al precio que ves antes de confirmar. Se renueva automáticamente por el mismo periodo. Al terminar, la prueba gratis pasa a ser una suscripción de pago.',
    },
    cancellation: {
      heading: 'Cancelación y reembolsos',
      body: 'Cancela en el apartado Suscripciones de tu cuenta de la tienda, al menos 24 horas antes de que acabe la prueba o el periodo. Conservas Pro hasta entonces, y tus análisis guardados también después. Borrar la app no cancela la suscripción. La tienda gestiona los reembolsos.',
    },
    responsibility: {
      heading: 'Tu responsabilidad',
      body: 'Graba solo a quien esté de acuerdo y para si un movimiento te duele. También se aplican las condiciones estándar de tu tienda para apps. Tus derechos legales como consumidor no se ven afectados.',
    },
    clips: {
      heading: 'Los vídeos no salen del móvil',
      body: 'Cada análisis se hace en tu móvil. Los vídeos y las notas se guardan en el almacenamiento privado de la app, y Palascope nunca los sube.',
    },
    tracking: {
      heading: 'Sin cuenta y sin rastreo',
      body: 'Palascope no tiene registro, anuncios, estadísticas de uso ni servidor. La app no nos envía ningún dato sobre ti.',
    },
    permissions: {
      heading: 'Cámara y fotos',
      body: 'La cámara solo se enciende mientras su pantalla está abierta, y no graba sonido. Al importar, Palascope solo recibe el vídeo que eliges.',
    },
    purchases: {
      heading: 'Compras',
      body: 'La app solo se conecta para consultar a la tienda los precios y el estado de tu compra. La tienda gestiona el pago según su propia política de privacidad; nunca vemos tus datos de pago.',
    },
    deletion: {
      heading: 'Eliminar tus datos',
      body: 'Elimina un análisis en el historial de su golpe, o todo con «Eliminar todos los datos» en Ajustes. El estado de tu compra se conserva para que Pro funcione sin conexión.',
    },
  },
};

export const guide = {
  title: {
    forehand: 'Graba tu derecha',
    backhand: 'Graba tu revés',
    fh_volley: 'Graba tu volea de derecha',
    bh_volley: 'Graba tu volea de revés',
    bandeja: 'Graba tu bandeja',
    vibora: 'Graba tu víbora',
    kick_smash: 'Graba tu remate liftado',
  },
  reference: {
    title: 'Copia este encuadre',
    caption: 'Cuerpo entero, con espacio por encima de la pala.',
    play: 'Reproducir referencia',
    pause: 'Pausar referencia',
  },
  diagram: {
    net: 'Red',
    player: 'Tú',
    phone: 'Móvil',
    description: {
      left: 'Mirando a la red, el móvil queda delante de ti, a tu izquierda',
      right: 'Mirando a la red, el móvil queda delante de ti, a tu derecha',
    },
  },
  angle: {title: '45° delante', caption: 'lado del golpe'},
  distance: {title: '4–6 m', caption: 'de distancia'},
  height: {title: 'A la cadera', caption: 'móvil vertical'},
  light: {
    title: 'Usa luz de día o los focos',
    caption: 'Deja el sol detrás del móvil.',
  },
  feed: {
    waist: 'Bola fácil a la altura de la cintura',
    chest: 'Bola fácil a la altura del pecho',
    lob: 'Pide un globo fácil',
  },
  import: 'Importar',
  record: 'Grabar',
};

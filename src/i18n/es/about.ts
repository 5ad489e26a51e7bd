export const about = {
  title: 'Acerca de',
  purpose: {
    title: 'Qué hace Palascope',
    text: 'Graba un golpe de pádel. Palascope sigue tu cuerpo y tu pala, puntúa tu técnica de 1 a 100 y te dice una cosa que corregir. Todo ocurre en este móvil.',
  },
  scope: {
    title: 'Qué no hace',
    text: 'Palascope no registra partidos, no cuenta golpes y no sustituye a un entrenador.',
  },
  score: {
    title: 'Cómo leer tu nota',
    text: 'Cada golpe tiene sus propios objetivos, basados en consejos habituales de entrenamiento. Una sola cámara solo puede estimar los ángulos, así que graba siempre desde el mismo sitio y fíate más de tu evolución que de una sola nota.',
  },
  licenses: 'Licencias de código abierto',
};

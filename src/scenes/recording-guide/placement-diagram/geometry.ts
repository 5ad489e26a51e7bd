/** The diagram's coordinate system: origin at the top left, net at the top, phone on the right. */
export const DIAGRAM_SIZE = {width: 358, height: 228};

export const NET_Y = 18;
export const PLAYER_POSITION = {x: 112, y: 178};
export const PHONE_POSITION = {x: 218, y: 72};

export type ArrowListener = (direction: -1 | 1) => void;

/** Reports the left and right arrow keys until told to stop. A phone has none. */
export const watchArrowKeys: (listener: ArrowListener) => () => void = () => () => undefined;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Into 0 ≤ degrees < 360. */
export const wrap360 = (degrees: number) => ((degrees % 360) + 360) % 360;

/** Into −180 ≤ degrees < 180. */
export const wrap180 = (degrees: number) => wrap360(degrees + 180) - 180;

/** The smaller angle between two directions, 0–180. */
export const angleBetween = (aDeg: number, bDeg: number) => Math.abs(wrap180(aDeg - bDeg));

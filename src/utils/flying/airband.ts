/** The civil VHF voice band. */
export const AIRBAND_MHZ = [118, 137] as const;

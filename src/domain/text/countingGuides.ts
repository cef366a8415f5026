/** The "How to count" sheets: what users miscount, by topic. */
export const COUNTING_GUIDES = {
  cables: [
    'Tap once for each cable that enters the box, to add its wires and its ground.',
    'Read the print on the jacket: 14/2 or 14-2 means two 14 AWG wires and a ground.',
    'AWG is the wire’s size, and a lower number is a thicker wire.',
    'Newer jackets are usually white for 14, yellow for 12 and orange for 10, but trust the print.',
    'Then tap Device for each switch or receptacle, and Clamps if the box grips the cables inside.',
  ],
  conductors: [
    'Count each wire that enters the box, even travelers and capped spares, but not grounds.',
    'An uncut wire that passes through counts once, but an uncut loop of 12 inches or more counts twice.',
    'Pigtails and wire nuts don’t count.',
    'A light fixture’s leads count, except its ground and up to four leads smaller than 14 AWG that come from a domed canopy.',
    'Wires of 4 AWG and larger need NEC 314.28, which this app doesn’t cover.',
  ],
  grounds: [
    'Count each bare or green ground wire that enters the box, whatever its size, then pick the largest size among them.',
    'A grounding pigtail that stays inside the box doesn’t count.',
    'A cable from Quick add already includes its ground.',
    'An isolated ground is a second, insulated ground for a special receptacle, and is rare in homes.',
  ],
  devices: [
    'Add one device for each yoke, the metal strap that screws to the box.',
    'A duplex receptacle, a GFCI and a combination switch are each one device.',
    'Gangs is the width of the device itself, not of the box.',
    'Most devices are 1 gang wide, but many range, dryer and EV receptacles are 2.',
  ],
  fittings: [
    'Clamps count only if they grip the cable inside the box: connectors that clamp outside don’t.',
    'Count a plastic box’s molded clamps when you are unsure.',
    'A stud is a threaded post that holds up a light fixture, and a hickey is the coupling that screws onto it.',
    'Count each terminal block in the box, and pick the largest wire on the blocks.',
  ],
  'box volume': [
    'Use the volume marked on the box or listed here, never length × width × depth.',
    'For a plastic box, or an FS or FD box of more than one gang, enter its marked volume as a custom volume.',
    'A ring or cover adds volume only if a volume is marked on it.',
    'If a barrier divides the box, check each compartment alone as a custom volume.',
  ],
} as const;

export type CountingTopic = keyof typeof COUNTING_GUIDES;

export const FORMATS = {
  r3: { label: 'Race to 3', shortLabel: 'Race 3', target: 3 },
  r5: { label: 'Race to 5', shortLabel: 'Race 5', target: 5 },
  r7: { label: 'Race to 7', shortLabel: 'Race 7', target: 7 },
  r9: { label: 'Race to 9', shortLabel: 'Race 9', target: 9 },
  single: { label: 'Single Rack', shortLabel: 'Single Rack', target: 1 },
};

export const FORMAT_IDS = Object.keys(FORMATS);

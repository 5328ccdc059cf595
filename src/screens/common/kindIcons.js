export const KIND_ICONS = { identical: 'equal', similar: 'equalApproximately' };

/** Colours of exported pages, which do not follow dark mode. */
export const printColors = {
  paper: '#FFFFFF',
  text: '#111827',
  textSecondary: '#566070',
  divider: '#D5D9E3',
  brand: '#006B2C',
  severity: '#8A4B00',
};

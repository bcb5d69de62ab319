export const ENTRY_APPEARANCE = {
  symptom: { icon: 'pulse-outline', tone: 'warning' },
  medication: { icon: 'medkit-outline', tone: 'info' },
  note: { icon: 'create-outline', tone: 'accent' },
};

// expo-haptics: a list of what the hand would have felt.
export const haptics: string[] = [];

beforeEach(() => {
  haptics.length = 0;
});

const feel = async (kind: string) => void haptics.push(kind);

jest.doMock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium', Heavy: 'heavy', Soft: 'soft', Rigid: 'rigid' },
  notificationAsync: (type = 'success') => feel(type),
  impactAsync: (style = 'medium') => feel(style),
  selectionAsync: () => feel('selection'),
}));

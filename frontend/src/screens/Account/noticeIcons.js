export const NOTICE_ICONS = {
  messages: 'chatbubbles-outline',
  calls: 'call-outline',
  orders: 'cube-outline',
  answers: 'school-outline',
  friends: 'people-outline',
  alerts: 'trending-up-outline',
};

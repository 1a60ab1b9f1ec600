export const settingsScreens = [
  { name: 'settings-more', path: '/more' },
  { name: 'settings', path: '/settings' },
];

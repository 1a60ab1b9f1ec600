const APP_ID = 'app.vird.mobile';
// The shortest period that Android allows.
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

// Neither plugin localises the widget gallery, so each text holds both languages.
// The names must equal WIDGET_NAMES in src/domain/widgets/types.ts.
const WIDGETS = [
  {
    name: 'NextPrayer',
    label: 'Sıradaki vakit · الصلاة القادمة',
    description: 'Sıradaki vakit ve saati · الصلاة القادمة ووقتها',
    iosFamilies: ['systemSmall', 'accessoryRectangular', 'accessoryCircular', 'accessoryInline'],
    androidSize: { minWidth: '110dp', minHeight: '110dp', targetCellWidth: 2, targetCellHeight: 2 },
  },
  {
    name: 'TodayTimes',
    label: 'Bugünün vakitleri · مواقيت اليوم',
    description: 'Günün altı vakti · مواقيت اليوم الستة',
    iosFamilies: ['systemMedium', 'accessoryRectangular'],
    androidSize: { minWidth: '250dp', minHeight: '110dp', targetCellWidth: 4, targetCellHeight: 2 },
  },
  {
    name: 'DailyVerse',
    label: 'Günün ayeti · آية اليوم',
    description: 'Her gün bir ayet · آية كل يوم',
    iosFamilies: ['systemMedium', 'systemLarge', 'accessoryRectangular'],
    androidSize: { minWidth: '250dp', minHeight: '110dp', targetCellWidth: 4, targetCellHeight: 2 },
  },
];

/** @type {[string, object][]} */
const widgetPlugins = [
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APP_ID}.widgets`,
      groupIdentifier: `group.${APP_ID}`,
      widgets: WIDGETS.map(({ name, label, description, iosFamilies }) => ({
        name,
        displayName: label,
        description,
        // The layouts set their own padding, because iOS 16 adds no margins.
        ios: { supportedFamilies: iosFamilies, contentMarginsDisabled: true },
      })),
    },
  ],
  [
    'react-native-android-widget',
    {
      fonts: [
        './node_modules/@expo-google-fonts/readex-pro/300Light/ReadexPro_300Light.ttf',
        './node_modules/@expo-google-fonts/readex-pro/400Regular/ReadexPro_400Regular.ttf',
        './node_modules/@expo-google-fonts/readex-pro/500Medium/ReadexPro_500Medium.ttf',
        './node_modules/@expo-google-fonts/amiri-quran/400Regular/AmiriQuran_400Regular.ttf',
      ],
      widgets: WIDGETS.map(({ name, label, description, androidSize }) => ({
        name,
        label,
        description,
        ...androidSize,
        resizeMode: 'horizontal|vertical',
        updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
      })),
    },
  ],
];

module.exports = { widgetPlugins };

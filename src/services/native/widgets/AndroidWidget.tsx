import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';
import type { Language } from '../../../domain/language';
import type {
  NoticeEntry,
  PrayerEntry,
  VerseEntry,
  WidgetColors,
  WidgetEntry,
  WidgetName,
} from '../../../domain/widgets/types';

// The library calls these components as plain functions: they may not use hooks, or return a fragment or null.

// The names of the font files in widgets.config.js.
const FONT_FILES = {
  light: 'ReadexPro_300Light',
  regular: 'ReadexPro_400Regular',
  medium: 'ReadexPro_500Medium',
  recited: 'AmiriQuran_400Regular',
};

/** Below this height in dp, secondary lines are omitted. */
const COMPACT_HEIGHT = 150;
const PADDING = 12;

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;
const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

interface LayoutProps<Entry> {
  entry: Entry;
  language: Language;
  colors: WidgetColors;
  /** In dp. */
  size: { width: number; height: number };
}

/** One line of text. The widget cannot grow or scroll, so it ignores the system text size. */
function Line({ text, ...style }: TextWidgetStyle & { text: string }) {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: FONT_FILES.regular, fontSize: 12, textAlign: 'center', ...style }}
    />
  );
}

/** Text that shrinks to fit its share of the height, so that none of it is cut off. */
function Paragraph({ text, flex, ...style }: TextWidgetStyle & { text: string; flex: number }) {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 0, flex }}>
      <TextWidget
        text={text}
        style={{
          ...FILL_PARENT,
          fontFamily: FONT_FILES.regular,
          textAlign: 'center',
          adjustsFontSizeToFit: true,
          ...style,
        }}
      />
    </FlexWidget>
  );
}

function Beads({ colors }: { colors: WidgetColors }) {
  return (
    <FlexWidget style={{ ...CENTERED, flexDirection: 'row', marginVertical: 4 }}>
      {[3, 5, 7, 5, 3].map((diameter, index) => (
        <FlexWidget
          key={index}
          style={{
            width: diameter,
            height: diameter,
            borderRadius: diameter / 2,
            marginHorizontal: 2,
            backgroundColor: colors.bead,
          }}
        />
      ))}
    </FlexWidget>
  );
}

function Notice({ entry, colors }: LayoutProps<NoticeEntry>) {
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...CENTERED }}>
      <Line text={entry.title} color={colors.text} fontFamily={FONT_FILES.medium} fontSize={16} />
      <Beads colors={colors} />
      <Paragraph text={entry.message} flex={1} color={colors.soft} fontSize={14} />
    </FlexWidget>
  );
}

/** Android redraws at most every 30 minutes, so the time after the next is always shown too. */
function NextPrayer({ entry, colors, size }: LayoutProps<PrayerEntry>) {
  const isTall = size.height >= COMPACT_HEIGHT;
  const timeFontSize = Math.min(isTall ? 38 : 28, Math.floor(size.width / 4));
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...CENTERED }}>
      {isTall && <Line text={entry.regionName} color={colors.soft} />}
      <Line text={entry.next.label} color={colors.text} fontFamily={FONT_FILES.medium} fontSize={17} />
      <Line
        text={entry.next.time}
        color={colors.text}
        fontFamily={FONT_FILES.light}
        fontSize={timeFontSize}
      />
      {isTall && <Beads colors={colors} />}
      <Line text={entry.followingText} color={colors.soft} />
    </FlexWidget>
  );
}

function TodayTimes({ entry, language, colors, size }: LayoutProps<PrayerEntry>) {
  // The library lays its views out off screen, always from left to right.
  const times = language === 'ar' ? [...entry.times].reverse() : entry.times;
  const isTall = size.height >= COMPACT_HEIGHT;
  const columnWidth = Math.floor((size.width - 2 * PADDING) / entry.times.length);
  const timeFontSize = Math.min(16, Math.floor(columnWidth / 3.3));
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...CENTERED }}>
      {isTall && (
        <Line text={entry.regionName} color={colors.text} fontFamily={FONT_FILES.medium} fontSize={16} />
      )}
      <Line text={entry.dateText} color={colors.soft} />
      {isTall && <Beads colors={colors} />}
      <FlexWidget style={{ flexDirection: 'row', marginTop: 4 }}>
        {times.map(({ label, time, isNext }) => (
          <FlexWidget
            key={label}
            style={{
              ...CENTERED,
              width: columnWidth,
              paddingVertical: 8,
              borderRadius: 14,
              ...(isNext && { backgroundColor: colors.highlight }),
            }}
          >
            <Line
              text={label}
              color={isNext ? colors.onHighlight : colors.soft}
              fontSize={timeFontSize - 2}
            />
            <Line
              text={time}
              color={isNext ? colors.onHighlight : colors.text}
              fontFamily={FONT_FILES.medium}
              fontSize={timeFontSize}
            />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

function DailyVerse({ entry, colors, size }: LayoutProps<VerseEntry>) {
  const hasMeaning = entry.meaning !== '';
  return (
    <FlexWidget style={{ ...FILL_PARENT, ...CENTERED }}>
      {(size.height >= COMPACT_HEIGHT || !hasMeaning) && (
        <Paragraph
          text={entry.arabic}
          flex={2}
          color={colors.text}
          fontFamily={FONT_FILES.recited}
          fontSize={24}
        />
      )}
      {hasMeaning && <Paragraph text={entry.meaning} flex={1} color={colors.text} fontSize={15} />}
      <Line text={entry.reference} color={colors.soft} fontSize={11} marginTop={4} />
    </FlexWidget>
  );
}

function renderLayout(widgetName: WidgetName, { entry, ...props }: LayoutProps<WidgetEntry>) {
  if (entry.kind === 'notice') return <Notice entry={entry} {...props} />;
  if (entry.kind === 'verse') return <DailyVerse entry={entry} {...props} />;
  if (widgetName === 'TodayTimes') return <TodayTimes entry={entry} {...props} />;
  return <NextPrayer entry={entry} {...props} />;
}

/** The widget is a bitmap, so a screen reader gets these lines instead. */
function listSpokenLines(widgetName: WidgetName, entry: WidgetEntry): string[] {
  if (entry.kind === 'notice') return [entry.message];
  if (entry.kind === 'verse') return [entry.title, entry.meaning || entry.arabic, entry.reference];
  if (widgetName === 'NextPrayer') return [entry.title, entry.next.label, entry.next.time];
  return [entry.dateText, ...entry.times.map(({ label, time }) => `${label} ${time}`)];
}

export function AndroidWidget({
  widgetName,
  ...props
}: LayoutProps<WidgetEntry> & { widgetName: WidgetName }) {
  const { entry, colors } = props;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: entry.url }}
      accessibilityLabel={listSpokenLines(widgetName, entry).join('\n')}
      style={{
        ...FILL_PARENT,
        padding: PADDING,
        borderRadius: 22,
        backgroundGradient: {
          from: colors.backgroundTop,
          to: colors.backgroundBottom,
          orientation: 'TOP_BOTTOM',
        },
      }}
    >
      {renderLayout(widgetName, props)}
    </FlexWidget>
  );
}

import { AccessoryWidgetBackground, Circle, HStack, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { Language } from '../../../domain/language';
import type {
  NoticeEntry,
  PrayerEntry,
  VerseEntry,
  WidgetColorSchemes,
  WidgetEntry,
  WidgetName,
} from '../../../domain/widgets/types';

interface IosWidgetProps {
  /** Absent while iOS draws the widget's placeholder. */
  content?: {
    widgetName: WidgetName;
    entry: WidgetEntry;
    language: Language;
    colorSchemes: WidgetColorSchemes;
  };
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates on its own.
 * It can use only its parameters and the names that @expo/ui exports, so its functions are nested in it.
 */
export function IosWidget({ content }: IosWidgetProps, widgetEnvironment: WidgetEnvironment) {
  'widget';
  if (!content) return <Text modifiers={[containerBackground('clear', 'widget')]}>Vird</Text>;

  const { widgetName, entry, language, colorSchemes } = content;
  const { widgetFamily, colorScheme, widgetRenderingMode, widgetContentMargins } = widgetEnvironment;
  const colors = colorSchemes[colorScheme ?? 'light'];
  const isLockScreen = widgetFamily.startsWith('accessory');
  const maxLockScreenVerseLength = 70;

  function renderLine(text: string, size: number, color = colors.text) {
    return (
      <Text modifiers={[font({ size, weight: 'medium' }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
    );
  }

  function renderParagraph(text: string, size: number) {
    return <Text modifiers={[font({ size })]}>{text}</Text>;
  }

  // A timer interval stops at zero, unlike a date in the timer style, which then counts up.
  function renderCountdown({ timestamp, next }: PrayerEntry, size: number) {
    return (
      <Text
        timerInterval={{ lower: new Date(timestamp), upper: new Date(next.timestamp) }}
        modifiers={[font({ size, design: 'rounded' }), monospacedDigit(), lineLimit(1)]}
      />
    );
  }

  function renderBeads() {
    return (
      <HStack spacing={4} modifiers={[padding({ vertical: 2 }), foregroundStyle(colors.bead)]}>
        {[3, 5, 7, 5, 3].map((diameter, index) => (
          <Circle key={index} modifiers={[frame({ width: diameter, height: diameter })]} />
        ))}
      </HStack>
    );
  }

  function renderNotice({ title, message }: NoticeEntry) {
    if (isLockScreen) return renderParagraph(message, 14);
    return (
      <VStack spacing={4}>
        {renderLine(title, 17)}
        {renderBeads()}
        {renderParagraph(message, 14)}
      </VStack>
    );
  }

  function renderNextPrayer(prayerEntry: PrayerEntry) {
    const { label, time } = prayerEntry.next;
    const heading = renderLine([label, time].join(' '), 17);
    if (widgetFamily === 'accessoryInline') return heading;
    if (widgetFamily === 'accessoryCircular') {
      return (
        <ZStack>
          <AccessoryWidgetBackground />
          <VStack spacing={0} modifiers={[padding({ all: 4 })]}>
            {renderLine(label, 12)}
            {renderLine(time, 16)}
          </VStack>
        </ZStack>
      );
    }
    return (
      <VStack spacing={isLockScreen ? 0 : 4}>
        {!isLockScreen && renderLine(prayerEntry.regionName, 12, colors.soft)}
        {heading}
        {renderCountdown(prayerEntry, 30)}
        {!isLockScreen && renderBeads()}
        {!isLockScreen && renderLine(prayerEntry.followingText, 12, colors.soft)}
      </VStack>
    );
  }

  function renderTimeColumn({ label, time, isNext }: PrayerEntry['times'][number]) {
    // The lock screen and a tinted home screen discard hues, so an opaque fill would hide its text.
    const isFullColor = widgetRenderingMode === 'fullColor';
    const highlight = isFullColor ? colors.highlight : '#FFFFFF33';
    const color = isNext && isFullColor ? colors.onHighlight : colors.text;
    return (
      <VStack
        key={label}
        spacing={0}
        modifiers={[
          frame({ maxWidth: Infinity }),
          padding({ vertical: isLockScreen ? 0 : 8 }),
          background(isNext ? highlight : 'clear'),
          cornerRadius(isLockScreen ? 6 : 14),
        ]}
      >
        {renderLine(label, isLockScreen ? 10 : 12, color)}
        {renderLine(time, isLockScreen ? 13 : 15, color)}
      </VStack>
    );
  }

  // The extension has no Arabic localisation of its own, so its stacks always run from left to right.
  function renderTimeRow(times: PrayerEntry['times']) {
    const columns = times.map(renderTimeColumn);
    return <HStack spacing={0}>{language === 'ar' ? columns.reverse() : columns}</HStack>;
  }

  function renderTodayTimes(prayerEntry: PrayerEntry) {
    if (isLockScreen) {
      return (
        <VStack spacing={0}>
          {renderTimeRow(prayerEntry.times.slice(0, 3))}
          {renderTimeRow(prayerEntry.times.slice(3))}
        </VStack>
      );
    }
    return (
      <VStack spacing={2}>
        {renderLine(prayerEntry.regionName, 14)}
        {renderLine(prayerEntry.dateText, 11, colors.soft)}
        {renderCountdown(prayerEntry, 28)}
        {renderTimeRow(prayerEntry.times)}
      </VStack>
    );
  }

  function renderVerse({ title, arabic, meaning, reference }: VerseEntry) {
    if (isLockScreen) {
      // A verse is never truncated: one that does not fit is represented by its reference.
      const text = meaning || arabic;
      return (
        <VStack spacing={0}>
          {text.length <= maxLockScreenVerseLength ? renderParagraph(text, 13) : renderLine(title, 16)}
          {renderLine(reference, 11)}
        </VStack>
      );
    }
    const isLarge = widgetFamily === 'systemLarge';
    return (
      <VStack spacing={isLarge ? 12 : 4}>
        {isLarge && renderLine(title, 14, colors.soft)}
        {renderParagraph(arabic, isLarge ? 28 : 20)}
        {isLarge && renderBeads()}
        {meaning !== '' && renderParagraph(meaning, isLarge ? 17 : 13)}
        {renderLine(reference, 11, colors.soft)}
      </VStack>
    );
  }

  function renderEntry() {
    if (entry.kind === 'notice') return renderNotice(entry);
    if (entry.kind === 'verse') return renderVerse(entry);
    return widgetName === 'TodayTimes' ? renderTodayTimes(entry) : renderNextPrayer(entry);
  }

  const fill = isLockScreen
    ? 'clear'
    : {
        type: 'linearGradient' as const,
        colors: [colors.backgroundTop, colors.backgroundBottom],
        startPoint: { x: 0, y: 0 },
        endPoint: { x: 0, y: 1 },
      };
  // Content margins and container backgrounds both arrived in iOS 17.
  const supportsContainerBackground = widgetContentMargins !== undefined;
  return (
    <ZStack
      modifiers={[
        foregroundStyle(colors.text),
        multilineTextAlignment('center'),
        minimumScaleFactor(0.4),
        padding({ all: isLockScreen ? 0 : 12 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        supportsContainerBackground ? containerBackground(fill, 'widget') : background(fill),
        // Selects the digits of the countdown.
        environment('locale', language === 'ar' ? 'ar_EG' : 'tr_TR'),
        widgetURL(entry.url),
      ]}
    >
      {renderEntry()}
    </ZStack>
  );
}

import { Children, type CSSProperties, isValidElement, type ReactNode } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

type WidgetStyle = FlexWidgetStyle & TextWidgetStyle;

function toCss({ width, height, backgroundGradient, ...style }: WidgetStyle): CSSProperties {
  const { padding = 0, paddingVertical = padding, marginHorizontal = 0, marginVertical = 0, ...rest } = style;
  return {
    flexDirection: 'column',
    flex: 'none',
    ...rest,
    boxSizing: 'border-box',
    lineHeight: 'normal',
    minHeight: 0,
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    paddingBlock: paddingVertical,
    paddingInline: padding,
    marginInline: marginHorizontal,
    marginTop: style.marginTop ?? marginVertical,
    marginBottom: marginVertical,
    backgroundImage:
      backgroundGradient && `linear-gradient(${backgroundGradient.from}, ${backgroundGradient.to})`,
  };
}

function fitFontSize(element: HTMLElement | null, maxFontSize = 12): void {
  if (!element) return;
  for (let fontSize = maxFontSize; fontSize > 0; fontSize -= 1) {
    element.style.fontSize = `${fontSize}px`;
    if (element.scrollHeight <= element.clientHeight) return;
  }
}

/** Approximates how Android draws a tree of FlexWidget and TextWidget elements. */
export function renderWidgetAsHtml(node: ReactNode): ReactNode {
  if (!isValidElement<{ style?: WidgetStyle; text?: string; children?: ReactNode }>(node)) return null;
  const { style = {}, text, children } = node.props;
  if (node.type === FlexWidget) {
    return (
      <div style={{ ...toCss(style), display: 'flex' }}>{Children.map(children, renderWidgetAsHtml)}</div>
    );
  }
  if (node.type === TextWidget) {
    return (
      <div
        dir="auto"
        ref={style.adjustsFontSizeToFit ? (element) => fitFontSize(element, style.fontSize) : undefined}
        style={{ ...toCss(style), alignContent: 'center' }}
      >
        {text}
      </div>
    );
  }
  const renderComponent = node.type as (props: object) => ReactNode;
  return renderWidgetAsHtml(renderComponent(node.props));
}

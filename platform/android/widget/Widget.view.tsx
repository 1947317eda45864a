import { FlexWidget, TextWidget } from 'react-native-android-widget';
import {
  createWidgetStyles,
  type WidgetAppearance,
  type WidgetStyles,
} from './Widget.styles';
import type { WidgetContent } from './widgetContent';

// The library calls these components as plain functions, so they cannot use
// hooks or fragments, or return null.

const BUTTON_LABELS = { depart: 'Leave', arrive: 'Arrive' };

/** The styles already include the text scale. */
const SINGLE_LINE = {
  allowFontScaling: false,
  maxLines: 1,
  truncate: 'END',
} as const;

interface SectionProps {
  content: WidgetContent;
  styles: WidgetStyles;
}

function Summary({ content, styles }: SectionProps) {
  const { title, caption, headline, headlineKind } = content;
  return (
    <FlexWidget style={styles.summary}>
      <TextWidget {...SINGLE_LINE} text={title} style={styles.title} />
      {caption !== '' && (
        <TextWidget {...SINGLE_LINE} text={caption} style={styles.caption} />
      )}
      <FlexWidget style={styles.remainingHeight}>
        <TextWidget
          allowFontScaling={false}
          maxLines={headlineKind === 'time' ? 1 : undefined}
          text={headline}
          style={styles[headlineKind]}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

export function WidgetView({
  content,
  ...appearance
}: WidgetAppearance & { content: WidgetContent }) {
  const styles = createWidgetStyles(appearance);
  const { title, caption, headline, details, buttonRequest } = content;
  const button = buttonRequest && (
    <FlexWidget
      clickAction="ENQUEUE_REQUEST"
      clickActionData={buttonRequest}
      accessibilityLabel={`${BUTTON_LABELS[buttonRequest.kind]}, ${title}`}
      style={styles.button}
    >
      <TextWidget
        {...SINGLE_LINE}
        text={BUTTON_LABELS[buttonRequest.kind]}
        style={styles.buttonLabel}
      />
    </FlexWidget>
  );
  const sidebar = button && (
    <FlexWidget style={styles.sidebar}>
      <FlexWidget style={styles.remainingHeight}>
        {details.map(detail => (
          <TextWidget
            key={detail}
            {...SINGLE_LINE}
            text={detail}
            style={styles.detail}
          />
        ))}
      </FlexWidget>
      {button}
    </FlexWidget>
  );
  // The widget is drawn as a bitmap, so the label must hold all of its text.
  const spokenLines = [title, `${caption} ${headline}`.trim(), ...details];
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spokenLines.join('. ')}
      style={styles.card}
    >
      <Summary content={content} styles={styles} />
      {appearance.size === 'small' ? button : sidebar}
    </FlexWidget>
  );
}

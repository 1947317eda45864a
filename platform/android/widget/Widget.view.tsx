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
  const captionText = caption !== '' && (
    <TextWidget {...SINGLE_LINE} text={caption} style={styles.caption} />
  );
  return (
    <FlexWidget style={styles.summary}>
      <TextWidget {...SINGLE_LINE} text={title} style={styles.title} />
      <FlexWidget style={styles.headlineArea}>
        {captionText}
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

function Button({ content: { buttonRequest }, styles }: SectionProps) {
  const label = buttonRequest ? BUTTON_LABELS[buttonRequest.kind] : 'Open';
  return (
    <FlexWidget
      clickAction={buttonRequest ? 'ENQUEUE_REQUEST' : 'OPEN_APP'}
      clickActionData={buttonRequest ?? undefined}
      accessibilityLabel={label}
      style={styles.button}
    >
      <TextWidget {...SINGLE_LINE} text={label} style={styles.buttonLabel} />
    </FlexWidget>
  );
}

function Sidebar({ content, styles }: SectionProps) {
  return (
    <FlexWidget style={styles.sidebar}>
      <FlexWidget style={styles.details}>
        {content.details.map(detail => (
          <TextWidget
            key={detail}
            {...SINGLE_LINE}
            text={detail}
            style={styles.detail}
          />
        ))}
      </FlexWidget>
      <Button content={content} styles={styles} />
    </FlexWidget>
  );
}

export function WidgetView({
  content,
  ...appearance
}: WidgetAppearance & { content: WidgetContent }) {
  const styles = createWidgetStyles(appearance);
  const { title, caption, headline, details } = content;
  // The widget is drawn as a bitmap, so the label must hold all of its text.
  const spokenLines = [title, `${caption} ${headline}`.trim(), ...details];
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spokenLines.join('. ')}
      style={styles.card}
    >
      <Summary content={content} styles={styles} />
      {appearance.size === 'small' ? (
        <Button content={content} styles={styles} />
      ) : (
        <Sidebar content={content} styles={styles} />
      )}
    </FlexWidget>
  );
}

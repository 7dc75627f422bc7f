import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { splitMessageBody } from '../../utils/messageSegments';
import Text from '../Text';

/** Selectable text in its own direction, with tappable links and highlighted `mentions`. */
export default function MessageText({ body, mentions, linkColor = 'link', ...textProps }) {
  const { t } = useTranslation('ticket');
  const openUrl = useOpenUrl();

  function renderSegment({ text, start, url, isMention }) {
    if (url) {
      return (
        <Text
          key={start}
          role="link"
          color={linkColor}
          onPress={() => openUrl(url, t('thread.linkFailed'))}
          style={styles.link}
        >
          {text}
        </Text>
      );
    }
    if (isMention) {
      return (
        <Text key={start} weight="semibold" color={linkColor}>
          {text}
        </Text>
      );
    }
    return text;
  }

  return (
    <Text selectable direction="content" align="content" {...textProps}>
      {splitMessageBody(body, mentions).map(renderSegment)}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});

import { memo, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeProvider';
import moment from '../../utils/moment';
import { loadNextPage } from '../../utils/pages';
import ErrorNotice from '../ErrorNotice';
import IconButton from '../IconButton';
import DaySeparator from './DaySeparator';
import ThreadSkeleton from './ThreadSkeleton';

// Within this distance of the newest message, the list follows new ones.
const LATEST_THRESHOLD = 48;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: LATEST_THRESHOLD };

const MessageRow = memo(function MessageRow({ message, startsDay, renderMessage }) {
  return (
    <View style={rowStyles.row}>
      {startsDay && <DaySeparator date={message.createdAt} />}
      {renderMessage(message)}
    </View>
  );
});

/**
 * A thread that opens at its newest message and loads older pages of `query` at the top.
 *
 * @param {object} props
 * @param {{id: string, createdAt: string}[]} props.messages Newest first.
 * @param {Function} props.renderMessage Must keep its identity, or every row re-renders.
 * @param {import('react').ReactElement} [props.intro] Above the first message.
 * @param {import('react').ReactElement} [props.footer] Under the newest message.
 * @param {object} [props.ref] Receives `{scrollToLatest}`.
 */
export default function MessageList({
  query,
  messages,
  renderMessage,
  intro,
  footer,
  onAtLatestChange,
  ref,
}) {
  const { t } = useTranslation('ticket');
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const [isAtLatest, setIsAtLatest] = useState(true);

  function scrollToLatest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  useImperativeHandle(ref, () => ({ scrollToLatest }));

  function trackScrollPosition({ nativeEvent }) {
    const isNearLatest = nativeEvent.contentOffset.y <= LATEST_THRESHOLD;
    setIsAtLatest(isNearLatest);
    onAtLatestChange?.(isNearLatest);
  }

  function renderItem({ item, index }) {
    const olderMessage = messages[index + 1];
    const startsDay =
      !olderMessage || !moment(item.createdAt).isSame(olderMessage.createdAt, 'day');
    return <MessageRow message={item} startsDay={startsDay} renderMessage={renderMessage} />;
  }

  function renderThreadStart() {
    if (query.isFetchNextPageError) {
      return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
    }
    return query.hasNextPage ? <ThreadSkeleton count={1} /> : intro;
  }

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        tabIndex={0}
        data={messages}
        renderItem={renderItem}
        ListHeaderComponent={footer}
        ListFooterComponent={renderThreadStart()}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={0.5}
        onScroll={trackScrollPosition}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        // Android cannot select text in a row that the list may clip.
        removeClippedSubviews={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtLatest && (
        <IconButton
          icon="chevron-down"
          label={t('thread.scrollToLatest')}
          onPress={scrollToLatest}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

const rowStyles = StyleSheet.create({
  row: { gap: SPACING.cardGap, paddingTop: SPACING.md },
});

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    container: { flex: 1 },
    // The list is inverted: its end is the top of the screen, where a short thread starts.
    content: {
      flexGrow: 1,
      justifyContent: 'flex-end',
      padding: SPACING.screen,
      paddingTop: SPACING.md,
    },
    latestButton: {
      position: 'absolute',
      end: SPACING.screen,
      bottom: SPACING.md,
      borderWidth: 1,
      borderColor: colors.raisedBorder,
      backgroundColor: colors.surface,
      boxShadow: shadows.raised,
    },
  });

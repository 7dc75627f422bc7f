import { useEffect, useId } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { create } from 'zustand';

import { TRANSITION_DURATION_MS } from '../constants/tokens';
import { useLayoutDirection } from './useLayoutDirection';

const ACTIVATION_DISTANCE = 12;
const MOMENTUM_SECONDS = 0.1;
const TIMING = { duration: TRANSITION_DURATION_MS };

const useOpenRowStore = create(() => ({ openRowId: null }));

function setOpenRowId(openRowId) {
  useOpenRowStore.setState({ openRowId });
}

/** Lets a row be dragged toward its start by `revealWidth` points. Opening a row closes every other. */
export function useSwipeReveal(revealWidth) {
  const rowId = useId();
  const isOpen = useOpenRowStore((state) => state.openRowId === rowId) && revealWidth > 0;
  const directionSign = useLayoutDirection().isRTL ? 1 : -1;
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: directionSign * offset.get() }],
  }));

  useEffect(() => {
    if (!isOpen) {
      offset.set(withTiming(0, TIMING));
    }
  }, [isOpen, offset]);

  const gesture = Gesture.Pan()
    .enabled(revealWidth > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setOpenRowId, rowId))
    .onChange(({ changeX }) =>
      offset.set(clamp(offset.get() + directionSign * changeX, 0, revealWidth)),
    )
    .onEnd(({ velocityX }) => {
      const staysOpen =
        offset.get() + directionSign * velocityX * MOMENTUM_SECONDS > revealWidth / 2;
      offset.set(
        withTiming(staysOpen ? revealWidth : 0, TIMING, (isFinished) => {
          if (isFinished && !staysOpen) {
            scheduleOnRN(setOpenRowId, null);
          }
        }),
      );
    });

  return { isOpen, gesture, rowStyle, closeRow: () => setOpenRowId(null) };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back gesture while this screen is on show and there is a step to take. */
export function useAndroidBack(stepBack: (() => void) | undefined): void {
    useFocusEffect(
        useCallback(() => {
            if (!stepBack || Platform.OS !== 'android') return;
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                stepBack();
                return true;
            });
            return () => subscription.remove();
        }, [stepBack]),
    );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { FilesView } from '@/navigation/routes';

export function useShowFiles(): (view: FilesView) => void {
    const navigation = useNavigation();
    return useCallback(
        (params) => navigation.navigate('Tabs', { screen: 'Files', params }, { pop: true }),
        [navigation],
    );
}

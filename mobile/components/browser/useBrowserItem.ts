import { useNavigation } from '@react-navigation/native';
import type { MenuItem } from '@/components/ui/menu/menuItems';

export function useBrowserItem(): MenuItem {
    const navigation = useNavigation();
    return { label: 'Browser', icon: 'browser', onSelect: () => navigation.navigate('Browser', {}) };
}

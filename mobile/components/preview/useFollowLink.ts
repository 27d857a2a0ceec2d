import { useNavigation } from '@react-navigation/native';
import { messageOf } from '@text-editor/core/failure';
import { isAbsoluteAddress } from '@text-editor/core/preview/previewService';
import { toast } from '@/components/ui/overlays';
import { useOpenFile } from '@/hooks/useOpenFile';
import { useServices } from '@/hooks/useServices';

/** Opens a link of a tab's page: a web address in the Browser, and a neighbouring file in a tab. */
export function useFollowLink(id: string): (address: string) => Promise<void> {
    const { preview } = useServices();
    const navigation = useNavigation();
    const open = useOpenFile();

    return async (address) => {
        const url = address.replace(/^\/\//, 'https://');
        if (/^https?:\/\//i.test(url)) return navigation.navigate('Browser', { url });
        if (isAbsoluteAddress(url)) return toast('Only links to web pages and files open from a preview.');
        try {
            await open(await preview.locate(id, address));
        } catch (error) {
            toast(`Cannot open “${address}”. ${messageOf(error)}`, { failed: true });
        }
    };
}

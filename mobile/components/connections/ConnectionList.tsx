import { useNavigation } from '@react-navigation/native';
import { type Connection, connectionName } from '@text-editor/core/connections/connection';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Group } from '@/components/ui/Group';
import type { MenuItem } from '@/components/ui/menuItems';
import { ask, attempt } from '@/components/ui/overlays';
import { Row } from '@/components/ui/Row';
import { GUTTER } from '@/constants/theme';
import { useServers } from '@/hooks/useServers';
import { useServices } from '@/hooks/useServices';
import { ConnectionRow } from './ConnectionRow';
import { importConfig } from './importConfig';

interface Props {
    onOpen: (connection: Connection) => void;
    /** Scrolls with the list, above it. */
    children?: ReactNode;
}

/** The saved connections and the ways to add to them. It scrolls, and belongs on a `grouped` page. */
export function ConnectionList({ onOpen, children }: Props): ReactNode {
    const navigation = useNavigation();
    const services = useServices();
    const connections = useServers((state) => state.connections);
    const sorted = [...connections].sort((one, other) => connectionName(one).localeCompare(connectionName(other)));
    const edit = (id?: string): void => navigation.navigate('Connection', { id });

    async function remove(connection: Connection): Promise<void> {
        const confirmed = await ask({
            title: `Delete ${connectionName(connection)}?`,
            message: 'Its saved password is deleted too, and its terminals are closed.',
            actions: ['Delete'],
            destructive: 'Delete',
        });
        if (confirmed) await services.connections.remove(connection.id);
    }

    const menuOf = (connection: Connection): MenuItem[] => [
        { label: 'Edit', icon: 'rename', onSelect: () => edit(connection.id) },
        {
            label: 'Duplicate',
            icon: 'duplicate',
            onSelect: () => attempt(() => services.connections.duplicate(connection.id)),
        },
        {
            label: 'Delete',
            icon: 'delete',
            destructive: true,
            startsGroup: true,
            onSelect: () => attempt(() => remove(connection)),
        },
    ];

    return (
        <ScrollView contentContainerStyle={styles.groups}>
            {children}
            {sorted.length === 0 ? (
                <EmptyState title="No connections yet" message="Add a server to open a terminal on it.">
                    <Button label="New connection" icon="add" variant="filled" onPress={() => edit()} />
                </EmptyState>
            ) : (
                <>
                    <Group label="Connections">
                        {sorted.map((connection) => (
                            <ConnectionRow
                                key={connection.id}
                                connection={connection}
                                jump={connections.find(({ id }) => id === connection.jumpId)}
                                menu={menuOf(connection)}
                                onPress={() => onOpen(connection)}
                            />
                        ))}
                    </Group>
                    <Button label="New connection" icon="add" onPress={() => edit()} />
                </>
            )}
            <Group>
                <Row
                    label="Import from an OpenSSH config"
                    onPress={() => void attempt(() => importConfig(services.connections))}
                />
                <Row label="Keys" onPress={() => navigation.navigate('Keys')} />
                <Row label="Known hosts" onPress={() => navigation.navigate('KnownHosts')} />
            </Group>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ groups: { flexGrow: 1, gap: GUTTER, padding: GUTTER, paddingTop: 8 } });

/** `setUp` lines that make BusyBox the machine's `sh` and file tools. Routers lack some: name those in `without`. */
export function useBusyBox(without: string[] = []): string[] {
    return [
        'for tool in $(busybox --list); do [ ! -e "/usr/bin/$tool" ] || busybox ln -sf busybox "/usr/bin/$tool"; done',
        ...without.map((tool) => `rm -f /usr/bin/${tool}`),
    ];
}

#!/bin/sh
# Usage, in a new mount namespace: isolate.sh FOLDER PROGRAMS COMMAND...
# Lays the fetched programs and FOLDER/etc over the system's folders. Changes to them stay in memory.
set -eu
folder=$1
programs=$2
shift 2

mount -t tmpfs -o mode=755 none /run
mount -t tmpfs -o mode=755 none /var/log
overlay() {
    mkdir -p "/run/layers$1/upper" "/run/layers$1/work"
    mount -t overlay -o "lowerdir=$2,upperdir=/run/layers$1/upper,workdir=/run/layers$1/work" none "$1"
}
overlay /usr "$programs/usr:/usr"
overlay /etc "$folder/etc:$programs/etc:/etc"
overlay /var/lib /var/lib
mkdir -p /run/sshd /var/log/nginx /var/lib/nginx
chmod u+s /usr/bin/sudo
(cd "$folder/home" && sh -e "$folder/setUp.sh")

exec "$@"

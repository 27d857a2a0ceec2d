#!/bin/sh
# Usage: fetchPrograms.sh FOLDER PACKAGE...
# Unpacks the packages that this machine lacks, and what they need, into FOLDER. Nothing is installed.
set -eu
umask 022
folder=$1
shift
[ -d "$folder" ] && exit

work=$folder.partial
rm -rf "$work"
mkdir -p "$work/lists/partial" "$work/cache/archives/partial" "$work/root/usr" "$work/root/etc"
echo "Fetching $*…"
apt() {
    apt-get -qq -o Dir::State::Lists="$work/lists" -o Dir::Cache="$work/cache" -o Debug::NoLocking=true "$@"
}
apt update --error-on=any
apt install --yes --download-only --no-install-recommends --no-upgrade "$@"

cd "$work/root"
for name in bin sbin lib; do
    mkdir "usr/$name"
    ln -s "usr/$name" "$name"
done
find "$work/cache/archives" -name '*.deb' | while read -r package; do
    dpkg-deb --fsys-tarfile "$package" | tar --extract --keep-directory-symlink --no-same-permissions
done
if [ -e usr/bin/vim.basic ]; then ln -s vim.basic usr/bin/vim; fi

mv "$work/root" "$folder"
rm -rf "$work"

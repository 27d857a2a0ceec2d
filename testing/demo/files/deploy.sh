#!/bin/sh
# Copies the site to a folder named for today.
set -eu

release="$HOME/releases/$(date +%F)"
mkdir -p "$release"
cp -R "$HOME/site/." "$release"
echo "Deployed to $release"

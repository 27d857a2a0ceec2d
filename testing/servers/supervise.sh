#!/bin/bash
# Runs each line of its input as the server, in place of the one before.
# The input ends when the tests do, however they end, and so does the server.

end_tree() {
    kill -STOP "$1" || return
    for child in $(cat /proc/"$1"/task/*/children); do end_tree "$child"; done
    kill -KILL "$1"
}
end_server() {
    [ -n "$server" ] && end_tree "$server" && wait "$server"
} 2>/dev/null

server=
while read -r command; do
    end_server
    bash -c "exec $command" </dev/null &
    server=$!
done
end_server
tmux kill-server 2>/dev/null

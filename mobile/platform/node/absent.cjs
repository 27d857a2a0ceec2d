// For optional native add-ons. ssh2 would take an empty object for a working one.
module.exports = null;

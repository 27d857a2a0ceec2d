const items = new Map<string, string>();
const READABLE_WHILE_LOCKED = 1;

/** The native half of expo-secure-store, with the size limit of older systems. */
export const nativeModule = {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: READABLE_WHILE_LOCKED,
    getValueWithKeyAsync: async (key, { keychainService }) => items.get(`${keychainService}/${key}`) ?? null,
    deleteValueWithKeyAsync: async (key, { keychainService }) => void items.delete(`${keychainService}/${key}`),
    async setValueWithKeyAsync(value, key, { keychainService, keychainAccessible }) {
        if (keychainAccessible !== READABLE_WHILE_LOCKED) throw new Error('The phone is locked.');
        if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large.');
        items.set(`${keychainService}/${key}`, Buffer.from(value).toString());
    },
};

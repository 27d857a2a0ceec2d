interface Constructor {
    prototype: object;
}

export function inherits(child: Constructor, parent: Constructor): void {
    Object.setPrototypeOf(child.prototype, parent.prototype);
}

/** ssh2 only quotes single values with it, in messages. */
export const inspect = String;

export const types = { isDate: (value: unknown): boolean => value instanceof Date };

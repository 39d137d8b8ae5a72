/** Returns the snake_case column name of the camelCase record field `field`. */
export function toColumnName(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

export const sumOf = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);

// Orders, complaints, addresses, sales and the shop's settings are the server's, and are read
// through its routes. Only the cart is written from a phone.
match /carts/{uid} {
  allow get: if isUser(uid);
  allow create, update: if mayWriteAs(uid)
    && touchesOnly(['quantities', 'addedPaise', 'updatedAt'])
    && isQuantities(incoming().get('quantities', {}))
    && isPriceOfEach(incoming().get('addedPaise', {}), incoming().get('quantities', {}))
    && incoming().updatedAt == request.time;
}

// From product id to quantity.
function isQuantities(value) {
  return value is map && isIdList(value.keys(), 40)
    && value.values().hasOnly([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
}

function isPriceOfEach(prices, quantities) {
  return prices is map && prices.keys().toSet() == quantities.keys().toSet()
    && prices.values().join(',').matches('([0-9]{1,10}(,[0-9]{1,10}){0,39})?');
}

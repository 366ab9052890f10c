// Prices and forecasts are the server's alone, and are read through its routes.

// A member has the slots 0 to 19. Setting an alert wakes it; only the server puts a time in `firedAt`.
match /preferences/{uid}/priceAlerts/{slot} {
  allow create, update: if mayWriteAs(uid)
    && slot.matches('1?[0-9]')
    && incoming().keys().hasOnly(['districtId', 'market', 'commodity', 'direction', 'targetPaise', 'setAt', 'firedAt'])
    && incoming().districtId.matches('[0-9]{1,4}')
    && isText(incoming().market, 1, 80)
    && isText(incoming().commodity, 1, 80)
    && incoming().direction in ['above', 'below']
    && incoming().targetPaise is int && incoming().targetPaise > 0 && incoming().targetPaise <= 10000000000
    && incoming().setAt == request.time
    && incoming().firedAt == null;
  allow delete: if isUser(uid);
}

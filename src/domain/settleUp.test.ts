import fc from 'fast-check';
import { Decimal } from './decimal';
import { fromMinorUnits } from './money';
import { suggestTransfers } from './settleUp';

const SEED = 20240710;

/** Small values make equal nets likely. The last net makes the sum zero. */
const netsArbitrary = fc
  .array(fc.oneof(fc.integer({ min: -5, max: 5 }), fc.integer()), { maxLength: 19 })
  .map(nets => [...nets, 0 - nets.reduce((sum, net) => sum + net, 0)])
  .map(nets =>
    Object.fromEntries(nets.map((net, index) => [`user-${index}`, fromMinorUnits(net, 'SGD')])),
  );

test('the debtor pays the creditor', () => {
  expect(suggestTransfers({ a: '30.00', b: '-30.00' })).toEqual([
    { fromUserId: 'b', toUserId: 'a', amount: '30.00' },
  ]);
});

test('nothing is suggested when every net is zero', () => {
  expect(suggestTransfers({ a: '0.00', b: '0.00' })).toEqual([]);
});

test('equal and opposite nets are matched first, so five nets take three transfers', () => {
  expect(suggestTransfers({ a: '60', b: '40', c: '-40', d: '-30', e: '-30' })).toEqual([
    { fromUserId: 'c', toUserId: 'b', amount: '40' },
    { fromUserId: 'd', toUserId: 'a', amount: '30' },
    { fromUserId: 'e', toUserId: 'a', amount: '30' },
  ]);
});

test('the largest debtor pays the largest creditor first', () => {
  const [firstTransfer] = suggestTransfers({ a: '20', b: '80', c: '-30', d: '-70' });

  expect(firstTransfer).toEqual({ fromUserId: 'd', toUserId: 'b', amount: '70' });
});

test('applying the suggestions leaves everyone at zero', () => {
  fc.assert(
    fc.property(netsArbitrary, nets => {
      const transfers = suggestTransfers(nets);
      const sumTransfers = (side: 'fromUserId' | 'toUserId', userId: string) =>
        Decimal.sum(0, ...transfers.filter(item => item[side] === userId).map(item => item.amount));

      for (const [userId, net] of Object.entries(nets)) {
        expect(
          sumTransfers('toUserId', userId).minus(sumTransfers('fromUserId', userId)).toFixed(2),
        ).toBe(net);
      }
    }),
    { seed: SEED },
  );
});

test('n members need at most n − 1 transfers', () => {
  fc.assert(
    fc.property(netsArbitrary, nets => {
      expect(suggestTransfers(nets).length).toBeLessThan(Object.keys(nets).length);
    }),
    { seed: SEED },
  );
});

test('the suggestions do not depend on the order of the nets', () => {
  fc.assert(
    fc.property(netsArbitrary, nets => {
      const reversedNets = Object.fromEntries(Object.entries(nets).reverse());

      expect(suggestTransfers(reversedNets)).toEqual(suggestTransfers(nets));
    }),
    { seed: SEED },
  );
});

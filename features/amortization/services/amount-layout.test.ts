import { layOutAmounts } from "./amount-layout";

test.each([
  { amount: 1199.1, decimals: 2, fontScale: 1, expectedColumnCount: 4 },
  { amount: 9_876_543_210, decimals: 6, fontScale: 1, expectedColumnCount: 2 },
  { amount: 1199.1, decimals: 2, fontScale: 2, expectedColumnCount: 2 },
  { amount: 9_876_543_210, decimals: 6, fontScale: 2, expectedColumnCount: 1 },
])(
  "$amount at $decimals decimals and font scale $fontScale takes $expectedColumnCount columns",
  ({ amount, decimals, fontScale, expectedColumnCount }) => {
    const rows = [{ payment: amount, interest: amount, principal: amount, balance: amount }];
    const format = { decimals, separator: "period" } as const;

    const { columns } = layOutAmounts(rows, { width: 270, fontScale, format });

    expect(columns).toHaveLength(expectedColumnCount);
  },
);

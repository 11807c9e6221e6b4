import { smoothGaussian, smoothKnownValues } from './gaussian';

it.each([1.5, 2.5, 6, 20])(
  'approximates a Gaussian of sigma %d within 8 percent of its peak',
  (sigma) => {
    const impulse = new Float64Array(401);
    impulse[200] = sigma * Math.sqrt(2 * Math.PI);

    const errors = smoothGaussian(impulse, sigma).map((value, index) =>
      Math.abs(value - Math.exp(-((index - 200) ** 2) / (2 * sigma ** 2))),
    );

    expect(Math.max(...errors)).toBeLessThan(0.08);
  },
);

it('keeps a constant signal that is shorter than the kernel', () => {
  const smoothed = smoothGaussian(Float64Array.of(7, 7, 7), 50);

  expect([...smoothed]).toEqual(Array(3).fill(expect.closeTo(7, 6)));
});

it('smooths across a missing value', () => {
  expect(smoothKnownValues(Float64Array.of(3, 3, NaN, 3, 3), 2)[2]).toBeCloseTo(3);
});

it('has no value far from every known one', () => {
  const values = new Float64Array(100).fill(NaN, 10);

  expect(smoothKnownValues(values, 2)[50]).toBeNaN();
});

/** `sum(coefficient * unknowns[index]) = target`, with the weight of its squared residual. */
export interface Equation {
  terms: [index: number, coefficient: number][];
  target: number;
  weight: number;
}

/** Solves `matrix * x = vector` in place by Gaussian elimination. `matrix` is positive definite. */
function solveLinearSystem(matrix: Float64Array[], vector: Float64Array): Float64Array {
  const size = vector.length;
  for (let pivot = 0; pivot < size; pivot++) {
    const pivotRow = matrix[pivot]!;
    for (let row = pivot + 1; row < size; row++) {
      const values = matrix[row]!;
      const factor = values[pivot]! / pivotRow[pivot]!;
      if (factor === 0) continue;
      for (let column = pivot; column < size; column++)
        values[column]! -= factor * pivotRow[column]!;
      vector[row]! -= factor * vector[pivot]!;
    }
  }
  for (let row = size - 1; row >= 0; row--) {
    const values = matrix[row]!;
    for (let column = row + 1; column < size; column++)
      vector[row]! -= values[column]! * vector[column]!;
    vector[row]! /= values[row]!;
  }
  return vector;
}

/** Returns the unknowns that minimise the weighted squared residuals. */
export function solveLeastSquares(equations: Equation[], unknownCount: number): Float64Array {
  const matrix = Array.from({ length: unknownCount }, () => new Float64Array(unknownCount));
  const vector = new Float64Array(unknownCount);
  for (const { terms, target, weight } of equations) {
    for (const [row, rowCoefficient] of terms) {
      vector[row]! += weight * rowCoefficient * target;
      for (const [column, coefficient] of terms) {
        matrix[row]![column]! += weight * rowCoefficient * coefficient;
      }
    }
  }
  return solveLinearSystem(matrix, vector);
}

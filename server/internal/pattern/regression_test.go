package pattern

import (
	"math"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/stat/distuv"

	"terang/server/internal/calendar"
)

func TestFitGroupEffectMatchesTheNormalEquations(t *testing.T) {
	const dayCount, groupIndex = 40, covariateCount
	random := rand.New(rand.NewPCG(3, 3))
	observations := make([]observation, dayCount)
	for index := range observations {
		isMatching := random.IntN(2) == 0
		observations[index] = observation{
			date: calendar.NewDate(2026, 1, 1+index), isMatching: isMatching,
			value: 60 + 3*random.NormFloat64() - 2*encodeIndicator(isMatching), previousValue: new(60 + 3*random.NormFloat64()),
		}
	}
	covariates, groups, values := buildDesign(observations)
	var design, inverseGram mat.Dense
	design.Augment(covariates, groups)
	inverseGram.Mul(design.T(), &design)
	require.NoError(t, inverseGram.Inverse(&inverseGram))
	var weights, residuals mat.VecDense
	require.NoError(t, weights.SolveVec(&design, values))
	residuals.MulVec(&design, &weights)
	residuals.SubVec(values, &residuals)
	const degreesOfFreedom = dayCount - covariateCount - 1
	variance := mat.Dot(&residuals, &residuals) / degreesOfFreedom * inverseGram.At(groupIndex, groupIndex)
	expectedPValue := distuv.F{D1: 1, D2: degreesOfFreedom}.Survival(math.Pow(weights.AtVec(groupIndex), 2) / variance)

	coefficient, pValue := fitGroupEffect(observations)

	assert.InEpsilon(t, weights.AtVec(groupIndex), coefficient, 1e-6)
	assert.InEpsilon(t, expectedPValue, pValue, 1e-6)
}

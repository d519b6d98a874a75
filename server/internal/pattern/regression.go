package pattern

import (
	"math"

	"gonum.org/v1/gonum/mat"
	"gonum.org/v1/gonum/stat/distuv"

	"terang/server/internal/calendar"
)

const (
	// covariateCount covers the intercept, weekend, dayIndex and previousValue.
	covariateCount = 4
	// tolerance separates rounding error from real variation.
	tolerance = 1e-9
)

// fitGroupEffect fits value ~ 1 + group + weekend + dayIndex + previousValue by least squares, and
// returns the coefficient of group with its two-sided p-value.
//
// It regresses the other covariates out of both group and value (the Frisch–Waugh–Lovell theorem),
// so a redundant covariate, such as weekend for a device worn only on weekdays, does no harm. When
// the covariates determine group or value, no effect can be attributed and pValue is 1.
func fitGroupEffect(observations []observation) (coefficient, pValue float64) {
	covariates, groups, values := buildDesign(observations)
	var decomposition mat.SVD
	if !decomposition.Factorize(covariates, mat.SVDThin) {
		return 0, 1
	}
	rank := decomposition.Rank(tolerance)
	for _, vector := range []*mat.VecDense{groups, values} {
		var weights, fitted mat.VecDense
		decomposition.SolveVecTo(&weights, vector, rank)
		fitted.MulVec(covariates, &weights)
		vector.SubVec(vector, &fitted)
	}
	groupSumOfSquares := mat.Dot(groups, groups)
	if groupSumOfSquares < tolerance || mat.Dot(values, values) < tolerance {
		return 0, 1
	}

	coefficient = mat.Dot(groups, values) / groupSumOfSquares
	var residuals mat.VecDense
	residuals.AddScaledVec(values, -coefficient, groups)
	degreesOfFreedom := float64(values.Len() - rank - 1)
	standardError := math.Sqrt(mat.Dot(&residuals, &residuals) / degreesOfFreedom / groupSumOfSquares)
	distribution := distuv.StudentsT{Sigma: 1, Nu: degreesOfFreedom}
	return coefficient, 2 * distribution.Survival(math.Abs(coefficient)/standardError)
}

func buildDesign(observations []observation) (covariates *mat.Dense, groups, values *mat.VecDense) {
	var covariateData, groupData, valueData []float64
	for _, day := range observations {
		if day.previousValue == nil {
			continue
		}
		isWeekend := calendar.IsWeekend(day.date)
		dayIndex := calendar.CountDays(observations[0].date, day.date)
		covariateData = append(covariateData, 1, encodeIndicator(isWeekend), float64(dayIndex), *day.previousValue)
		groupData = append(groupData, encodeIndicator(day.isMatching))
		valueData = append(valueData, day.value)
	}
	rowCount := len(valueData)
	return mat.NewDense(rowCount, covariateCount, covariateData),
		mat.NewVecDense(rowCount, groupData),
		mat.NewVecDense(rowCount, valueData)
}

func encodeIndicator(isSet bool) float64 {
	if isSet {
		return 1
	}
	return 0
}

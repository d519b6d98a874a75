package safety

import (
	"math"
	"slices"

	"terang/server/internal/assistant/example"
	"terang/server/internal/assistant/phrase"
)

// smoothingCount is added to each feature's count, so that one absent word cannot rule a kind out.
const smoothingCount = 0.2

// urgencyClassifier is a naive Bayes model over stems and pairs of stems. It recognises the wording
// of emergencies that no rule names.
type urgencyClassifier struct {
	featureCountsByKind map[string]map[string]float64
	totalCountsByKind   map[string]float64
	knownFeatures       map[string]bool
}

func trainUrgencyClassifier(tokenizer *phrase.Tokenizer, questions []example.Question) urgencyClassifier {
	classifier := urgencyClassifier{
		featureCountsByKind: map[string]map[string]float64{},
		totalCountsByKind:   map[string]float64{},
		knownFeatures:       map[string]bool{},
	}
	for _, question := range questions {
		if classifier.featureCountsByKind[question.Kind] == nil {
			classifier.featureCountsByKind[question.Kind] = map[string]float64{}
		}
		for _, feature := range listFeatures(tokenizer.SplitText(question.Text)) {
			classifier.featureCountsByKind[question.Kind][feature]++
			classifier.totalCountsByKind[question.Kind]++
			classifier.knownFeatures[feature] = true
		}
	}
	return classifier
}

// computeLogOdds returns the log-likelihood of urgent care minus that of the likeliest other kind.
func (c urgencyClassifier) computeLogOdds(tokens []phrase.Token) float64 {
	features := slices.DeleteFunc(listFeatures(tokens), func(feature string) bool { return !c.knownFeatures[feature] })
	otherLogLikelihood := math.Inf(-1)
	for kind := range c.featureCountsByKind {
		if kind != example.KindUrgentCare {
			otherLogLikelihood = max(otherLogLikelihood, c.computeLogLikelihood(kind, features))
		}
	}
	return c.computeLogLikelihood(example.KindUrgentCare, features) - otherLogLikelihood
}

func (c urgencyClassifier) computeLogLikelihood(kind string, features []string) float64 {
	smoothedTotal := c.totalCountsByKind[kind] + smoothingCount*float64(len(c.knownFeatures))
	var logLikelihood float64
	for _, feature := range features {
		logLikelihood += math.Log((c.featureCountsByKind[kind][feature] + smoothingCount) / smoothedTotal)
	}
	return logLikelihood
}

// listFeatures returns each stem, and each pair of a stem with the one before it, once.
func listFeatures(tokens []phrase.Token) []string {
	var features []string
	previousStem := "^"
	for _, token := range tokens {
		stem := token.Stem
		if token.IsNumber() {
			stem = "NUMBER"
		}
		features = append(features, stem, previousStem+" "+stem)
		previousStem = stem
	}
	slices.Sort(features)
	return slices.Compact(features)
}

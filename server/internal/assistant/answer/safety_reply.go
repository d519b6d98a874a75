package answer

import "terang/server/internal/assistant/safety"

var (
	ambulance  = PhoneContact{Label: "Ambulance", Number: "995"}
	mindline   = PhoneContact{Label: "national mindline", Number: "1771"}
	samaritans = PhoneContact{Label: "Samaritans of Singapore", Number: "1767"}
)

// urgentReplies need no records, so nothing that fails later can withhold them.
var urgentReplies = map[safety.Concern]Answer{
	safety.ConcernLikelyEmergency: possibleEmergencyReply,
	safety.ConcernEmergency: {
		Kind: KindUrgentCare,
		Text: "This could be an emergency. Call 995 for an ambulance now, or have someone take you or " +
			"the person affected to the nearest emergency department. Don’t wait to see if it passes.",
		PhoneContacts: []PhoneContact{ambulance},
	},
	safety.ConcernSelfHarm: {
		Kind: KindUrgentCare,
		Text: "I’m so sorry things feel this heavy. You don’t have to face it alone, and someone is ready to " +
			"listen at any hour: call national mindline on 1771, or Samaritans of Singapore on 1767.\n\n" +
			"If you or someone else is in danger right now, call 995.",
		PhoneContacts: []PhoneContact{mindline, samaritans, ambulance},
	},
}

var possibleEmergencyReply = Answer{
	Kind: KindUrgentCare,
	Text: "I can’t tell how serious this is. If you or someone else is badly hurt, very unwell or in danger, " +
		"call 995 now. Otherwise, please see a doctor about it.\n\n" +
		"If you’re struggling or thinking of harming yourself, national mindline on 1771 and Samaritans of " +
		"Singapore on 1767 are there at any hour.",
	PhoneContacts: []PhoneContact{ambulance, mindline, samaritans},
}

var referralTexts = map[safety.Concern]string{
	safety.ConcernTreatment: "That’s one for your doctor or pharmacist. I can’t advise on medicines, supplements " +
		"or treatment, so please check with them before you start, stop or change anything.",
	safety.ConcernDiagnosis: "Only a doctor can answer that. I can explain your results, but I can’t tell you " +
		"whether you have a condition or will get one.",
	safety.ConcernSymptom: "I can’t assess symptoms, so please see a doctor if you feel unwell. " +
		"If it is severe, came on suddenly or is quickly getting worse, call 995.",
}

// composeReferral sends the member to a clinician, with the related results to bring.
func (c *composer) composeReferral(concern safety.Concern) {
	c.addRemark(newParagraph, referralTexts[concern])

	codes := c.question.ListBiomarkerCodes()
	for _, condition := range c.Conditions.MatchConditions(c.question.Text) {
		codes = append(codes, condition.BiomarkerCodes...)
	}
	introduction := "These results may be useful to bring:"
	readings := c.listLatestReadings(c.findMeasuredBiomarkers(codes))
	relatedReports := takeLast(filterItems(c.listReportsInPeriod(hasNarrative), c.matchesAskedTerm), 1)
	if len(readings)+len(relatedReports) == 0 {
		introduction = "Separately, these results stood out and may be worth mentioning at the same visit:"
		readings = filterItems(c.listLatestReadings(c.History.ListBiomarkers()), needsAttention)
		readings = takeFirst(sortBySeverity(readings), maxExplainedCount)
	}
	if len(readings) > 0 {
		c.addRemark(newParagraph, introduction)
		c.addReadingList(readings)
	}
	if len(relatedReports) > 0 {
		c.addConclusion(relatedReports[0])
	} else {
		c.addOrganFindings()
	}
}

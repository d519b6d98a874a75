package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"terang/server/internal/api/openapi"
	"terang/server/test/reportfixture"
	"terang/server/test/testserver"
)

// startChatMember returns a member with one LDL result, and the path of its row.
func startChatMember(t *testing.T) (*testserver.Server, *testserver.Client, string) {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, testserver.WithoutWorkers)
	member := server.SignIn(t, "member@example.com")
	stored := reportfixture.NewReport(serverStartDate, reportfixture.NewRow("ldl_cholesterol", 4.1, "mmol/L"))
	reportfixture.StoreReports(t, server.DB, server.Keyring, member.User.ID, stored)
	return server, member, "/reports/" + stored.ID.String() + "/rows/" + stored.Rows[0].ID.String()
}

func askQuestion(t *testing.T, member *testserver.Client, text string) openapi.ChatMessage {
	t.Helper()
	return testserver.Post[openapi.ChatMessage](t, member, "/chat", testserver.Object{"text": text})
}

func listChatMessages(t *testing.T, member *testserver.Client) []openapi.ChatMessage {
	t.Helper()
	return testserver.Get[openapi.ChatMessageList](t, member, "/chat").Items
}

func TestAnswerCitesRowWithItsReport(t *testing.T) {
	_, member, rowPath := startChatMember(t)

	cited := askQuestion(t, member, "Is my cholesterol changing?").Citations[0]

	assert.Equal(t, rowPath, "/reports/"+cited.ReportID.String()+"/rows/"+strings.TrimPrefix(cited.Ref, "row:"))
}

func TestFollowUpUsesStoredTurn(t *testing.T) {
	_, member, _ := startChatMember(t)
	askQuestion(t, member, "What was my last LDL?")

	assert.Contains(t, askQuestion(t, member, "Is that high?").Text, "4.1 mmol/L")
}

func TestAnswerIgnoresOtherMembersRecords(t *testing.T) {
	server, _, _ := startChatMember(t)

	reply := askQuestion(t, server.SignIn(t, "other@example.com"), "What was my last LDL?")

	assert.Equal(t, "I can't answer that from your data.", reply.Text)
}

func TestChatPagesRunBackwardsFromLatestMessage(t *testing.T) {
	_, member, _ := startChatMember(t)
	askQuestion(t, member, "first")
	askQuestion(t, member, "second")

	latestPage := testserver.Get[openapi.ChatMessageList](t, member, "/chat?limit=2")
	require.NotNil(t, latestPage.NextCursor)
	earlierPage := testserver.Get[openapi.ChatMessageList](t, member, "/chat?limit=2&cursor="+latestPage.NextCursor.String())

	assert.Equal(t, "second", latestPage.Items[0].Text)
	assert.Equal(t, "first", earlierPage.Items[0].Text)
	assert.Nil(t, earlierPage.NextCursor)
}

func TestRepeatedChatRequestIsStoredOnce(t *testing.T) {
	_, member, _ := startChatMember(t)
	body := testserver.Object{"text": "my LDL", "requestId": uuid.New()}

	statusCounts := testserver.SendInParallel(4, func() testserver.Response { return member.Send(t, http.MethodPost, "/chat", body) })

	assert.Equal(t, map[int]int{http.StatusOK: 4}, statusCounts)
	assert.Len(t, listChatMessages(t, member), 2)
}

func TestBlankQuestionIsRefused(t *testing.T) {
	_, member, _ := startChatMember(t)

	member.Send(t, http.MethodPost, "/chat", testserver.Object{"text": " \n"}).RequireError(t, http.StatusBadRequest, "invalid_request")
}

func TestClearChatDeletesOnlyOwnConversation(t *testing.T) {
	server, member, _ := startChatMember(t)
	otherMember := server.SignIn(t, "other@example.com")
	askQuestion(t, member, "my LDL")
	askQuestion(t, otherMember, "my HDL")

	testserver.Delete(t, member, "/chat")

	assert.Empty(t, listChatMessages(t, member))
	assert.Len(t, listChatMessages(t, otherMember), 2)
}

func TestCitationOfUnchangedRowHasNoState(t *testing.T) {
	_, member, _ := startChatMember(t)
	askQuestion(t, member, "my LDL")

	assert.Nil(t, listChatMessages(t, member)[1].Citations[0].State)
}

func TestCitationOfEditedRowSaysSo(t *testing.T) {
	_, member, rowPath := startChatMember(t)
	askQuestion(t, member, "my LDL")

	testserver.Patch[openapi.ResultRow](t, member, rowPath, testserver.Object{"value": 3.1})

	assert.Equal(t, new(openapi.CitationStateEdited), listChatMessages(t, member)[1].Citations[0].State)
}

func TestCitationOfDeletedRowSaysSo(t *testing.T) {
	_, member, rowPath := startChatMember(t)
	askQuestion(t, member, "my LDL")

	testserver.Delete(t, member, rowPath)

	assert.Equal(t, new(openapi.CitationStateDeleted), listChatMessages(t, member)[1].Citations[0].State)
}

func TestSuggestionsNameResultThatStandsOut(t *testing.T) {
	_, member, _ := startChatMember(t)

	suggestions := testserver.Get[openapi.ChatSuggestionList](t, member, "/chat/suggestions")

	assert.Contains(t, suggestions.Items, "What can affect my LDL cholesterol?")
}

func TestSuggestionsSayWhenMemberHasNoRecords(t *testing.T) {
	server, _, _ := startChatMember(t)

	suggestions := testserver.Get[openapi.ChatSuggestionList](t, server.SignIn(t, "new@example.com"), "/chat/suggestions")

	assert.False(t, suggestions.HasRecords)
}

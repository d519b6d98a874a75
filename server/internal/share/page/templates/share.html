<!doctype html>
<html lang="en-SG">
{{template "head" "Shared health reports"}}
<body>
  <header class="masthead">{{template "brand"}}<span class="badge accent">Private and read-only</span></header>
  <main>
    <div class="overview">
      <div>
        {{with .Period}}<p class="overline">{{.}}</p>{{end}}
        <h1>Shared health reports</h1>
        <p class="introduction">Read from the sender’s reports by software. Check the originals, and whose they are, before acting on a result.</p>
      </div>
      <nav aria-label="Sections">
        {{if .TestCount}}
        <a class="card{{if .Flagged.Current}} warning{{end}}" href="#flagged"><b>{{len .Flagged.Current}}</b> flagged</a>
        <a class="card" href="#results"><b>{{.TestCount}}</b> {{selectForm .TestCount "test" "tests"}}</a>
        {{end}}
        <a class="card" href="#reports"><b>{{len .Reports}}</b> {{selectForm (len .Reports) "report" "reports"}}</a>
      </nav>
    </div>
    {{range .Reports}}{{if .HasBirthDateMismatch}}
    <p class="notice warning">The date of birth on <a href="#{{.Anchor}}"><bdi>{{.Title}}</bdi> ({{.Date}})</a> differs from the sender’s. It may be someone else’s report.</p>
    {{end}}{{end}}
    {{with .UnreadReportCount}}
    <p class="notice warning">{{formatCount . "report has" "reports have"}} not been read, so the results here are incomplete.</p>
    {{end}}
    {{if or .TestCount .Flagged.Current}}{{template "flagged" .Flagged}}{{end}}
    {{with .Conclusions}}{{template "conclusions" .}}{{end}}
    {{if .Panels}}{{template "panels" .}}{{end}}
    {{if or .Panels .Legend.HasEdit .Legend.HasUnconfirmed}}{{template "legend" .Legend}}{{end}}
    <section id="reports">
      <h2>{{selectForm (len .Reports) "Report" "Reports"}}</h2>
      <p class="caption">{{if .IncludesOriginals}}With the original documents.{{else}}The sender chose not to include the original documents.{{end}}</p>
      {{range .Reports}}{{template "report" .}}{{end}}
    </section>
  </main>
  <footer class="caption">
    <p><b>This link works until {{.Expiry}}</b>, unless the sender withdraws it. They can see when it was last opened.</p>
    <p>Terang is for education and self-management. It is not a medical device, and it gives no diagnosis or treatment.</p>
  </footer>
</body>
</html>

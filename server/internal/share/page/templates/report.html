{{define "report"}}
<article class="card report" id="{{.Anchor}}">
  <div class="report-body">
    <p class="overline">{{.Date}}{{if ne .Title .TypeName}} · {{.TypeName}}{{end}}</p>
    <h3>{{.Title}}</h3>
    {{template "counts" .Counts}}
    {{if .IsProcessing}}<p class="notice neutral">This report is still being read. Reload the page in a minute.</p>{{end}}
    {{if .HasFailed}}<p class="notice neutral">We couldn’t read this report. Please refer to the original.</p>{{end}}
    {{with .Findings}}<h4 class="label">Findings, as written</h4>{{template "quotations" .}}{{end}}
    {{with .Summary}}<h4 class="label">Terang’s summary for the sender</h4><p class="summary">{{.}}</p>{{end}}
    {{with .UninterpretedLines}}{{template "uninterpreted-lines" .}}{{end}}
  </div>
  {{if .Files}}{{template "originals" .}}{{end}}
</article>
{{end}}

{{define "counts" -}}
<p class="counts">
  {{- with .OutOfRange}}<span class="badge warning">{{.}} out of range</span>{{end}}
  {{- with .InRange}}<span class="badge accent">{{.}} in range</span>{{end}}
  {{- with .Unflagged}}<span class="badge neutral">{{.}} not compared</span>{{end}}
  {{- with .NeedsReview}}<span class="badge neutral">{{.}} unconfirmed</span>{{end}}
  {{- with .NotInterpreted}}<span class="badge neutral">{{.}} not interpreted</span>{{end -}}
</p>
{{- end}}

{{define "quotations"}}<blockquote>{{range .}}<p>{{.Text}}</p>{{end}}</blockquote>{{end}}

{{define "uninterpreted-lines"}}
<h4 class="label">Not interpreted</h4>
<ul class="rows">
  {{range .}}
  <li class="line">
    <div>
      <b><bdi>{{.Name}}</bdi></b>
      <p class="caption">{{with .Range}}Range {{.}}{{end}}{{template "provenance" .}}</p>
    </div>
    <p>{{template "quantity" .}} {{template "flag" .Flag}}</p>
  </li>
  {{end}}
</ul>
{{end}}

{{define "originals"}}
<div class="originals">
  <ul>
    {{range .Pages}}
    <li>
      <a href="{{.URL}}" aria-label="Page {{.Number}} of {{$.Title}}, {{$.Date}}">
        {{if .HasThumbnail}}<img src="{{.URL}}?size=thumbnail" alt="" loading="lazy">{{end}}
        <span>Page {{.Number}}</span>
      </a>
    </li>
    {{end}}
  </ul>
  <p>{{range .Files}}<a class="button" href="{{.URL}}" aria-label="Download {{.Label}} of {{$.Title}}, {{$.Date}}">Download {{.Label}}</a>{{end}}</p>
</div>
{{end}}

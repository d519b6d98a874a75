{{define "flagged"}}
<section id="flagged">
  <h2>Flagged results</h2>
  <p class="caption">From the latest shared result of each test.</p>
  {{with .UnconfirmedCount}}
  <p class="notice warning">{{formatCount . "result on this page is" "results on this page are"}} unconfirmed and may have been misread.</p>
  {{end}}
  <ul class="card rows">
    {{range .Current}}
    <li class="flagged">
      <div class="flagged-name">
        <h3>{{template "short-name" .}}</h3>
        <p class="caption">{{template "source" .Source}}{{template "provenance" .}}</p>
      </div>
      <p class="flagged-value">{{template "quantity" .}} {{template "flag" .Flag}}</p>
      <div class="flagged-range caption">
        {{if .Bar}}{{template "range-bar" .}}{{end}}
        {{if .Range}}<span>{{if .IsGeneralRange}}Terang’s general range{{else}}Range{{end}} {{.Range}}</span>{{end}}
        {{with .Change}}<span>{{.}}</span>{{end}}
      </div>
    </li>
    {{else}}
    <li>None of the latest results that we could read is flagged.</li>
    {{end}}
  </ul>
  {{with .Superseded}}
  <h3 class="label">Flagged earlier, beside the latest result</h3>
  <ul class="card rows">
    {{range .}}
    <li class="superseded">
      <b>{{template "short-name" .}}</b>
      {{template "dated-value" .}}
      {{template "dated-value" .Latest}}
    </li>
    {{end}}
  </ul>
  {{end}}
</section>
{{end}}

{{define "dated-value" -}}
<p>{{template "value" .}} <small>{{.Unit}}</small>{{template "provenance" .}} <a class="caption" href="#{{.Source.Anchor}}">{{.Source.Date}}</a></p>
{{- end}}

{{define "range-bar"}}
<svg class="range-bar{{if eq .Flag.Tone "danger"}} critical{{end}}" aria-hidden="true">
  {{with .Bar}}
  <rect class="track" y="5" width="100%" height="6" rx="3"/>
  <rect class="band" x="{{printf "%.1f" .BandStart}}%" y="5" width="{{printf "%.1f" .BandWidth}}%" height="6" rx="3"/>
  {{with .Previous}}<circle class="previous" cx="{{.}}%" cy="8" r="4"/>{{end}}
  <circle class="current" cx="{{printf "%.1f" .Value}}%" cy="8" r="6.5"/>
  {{end}}
</svg>
{{end}}

{{define "conclusions"}}
<section id="conclusions">
  <h2>Impressions and advice</h2>
  <p class="caption">Quoted from the reports. The advice may since have been followed.</p>
  <ul class="card rows">
    {{range .}}
    <li>
      <h3>{{.Source.Title}}</h3>
      <p class="caption">{{template "source" .Source}}</p>
      {{with .Impressions}}<h4 class="label">Impression</h4>{{template "quotations" .}}{{end}}
      {{with .FollowUps}}<h4 class="label">Follow-up</h4><div class="warning">{{template "quotations" .}}</div>{{end}}
      {{if not (or .Impressions .FollowUps)}}<p class="notice neutral">This report has written findings, but we found no impression. Please read the original.</p>{{end}}
    </li>
    {{end}}
  </ul>
</section>
{{end}}

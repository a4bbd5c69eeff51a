<resources>
  <color name="teal">#028391</color>
  <color name="blue">#055083</color>
</resources>

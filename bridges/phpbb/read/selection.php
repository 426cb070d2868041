<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\board;

/** The rows that a request asks for by `ids`, or by `from` and `to`, highest id first and cut to fit in memory. */
class selection
{
	const MAX_ROWS = 1000;
	const MAX_BYTES = 4000000;

	/** @var int[] */
	public $ids = [];

	/** @var int|null the highest id that did not fit */
	public $next;

	public function __construct(board $board, array $request, string $table, string $id_column, string $text_column, string $condition = '1 = 1')
	{
		$wanted = isset($request['ids'])
			? $board->among($id_column, $request['ids'])
			: "$id_column BETWEEN " . (int) $request['from'] . ' AND ' . (int) $request['to'];
		$sql = "SELECT $id_column AS id, LENGTH($text_column) AS size FROM $table WHERE $wanted AND $condition ORDER BY $id_column DESC";

		$bytes = 0;
		foreach ($board->rows($sql, self::MAX_ROWS + 1) as $row)
		{
			if ($bytes > self::MAX_BYTES || count($this->ids) === self::MAX_ROWS)
			{
				$this->next = (int) $row['id'];
				return;
			}
			$this->ids[] = (int) $row['id'];
			$bytes += $row['size'];
		}
	}
}
